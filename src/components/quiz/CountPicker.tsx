// The builder's number of questions: a stepper, and shortcuts up to the most there can be.

import { useState, type ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { countChoices, MIN_ASKED } from '@/models/quiz';

import { Announcement } from '../ui/Announcement';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { Pills } from '../ui/Pills';

type CountPickerProps = { asked: number; sourceSize: number; onChange: (asked: number) => void };

export function CountPicker({ asked, sourceSize, onChange }: CountPickerProps): ReactElement {
  const { builder } = useMenus();
  const { count, most, shortcuts } = countChoices(asked, sourceSize);
  const [announced, setAnnounced] = useState<string | null>(null);

  function stepTo(next: number): void {
    setAnnounced(String(next));
    onChange(next);
  }

  return (
    <>
      <Card className="flex-row items-center justify-between px-1">
        <IconButton
          icon="minus"
          color="brand"
          label={builder.fewer}
          disabled={count <= MIN_ASKED}
          onPress={() => stepTo(count - 1)}
        />
        <Label testID="question-count" size="heading" weight="bold">
          {count}
        </Label>
        <IconButton
          icon="plus"
          color="brand"
          label={builder.more}
          disabled={count >= most}
          onPress={() => stepTo(count + 1)}
        />
        <Announcement message={announced} />
      </Card>
      <Pills
        name={builder.count}
        options={shortcuts}
        value={count}
        label={(option) => (option === sourceSize ? builder.all(option) : String(option))}
        onChange={onChange}
      />
    </>
  );
}
