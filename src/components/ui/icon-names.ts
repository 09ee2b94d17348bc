// Each icon of the app, as an SF Symbol and as a Material icon.

import type { ColorRole } from '@/styles/colors';

export const ICONS = {
  back: ['chevron.left', 'arrow-back'],
  close: ['xmark', 'close'],
  forward: ['chevron.right', 'chevron-right'],
  expand: ['chevron.down', 'expand-more'],
  collapse: ['chevron.up', 'expand-less'],
  home: ['house.fill', 'home'],
  settings: ['gearshape.fill', 'settings'],
  starOn: ['star.fill', 'star'],
  starOff: ['star', 'star-border'],
  flagOn: ['flag.fill', 'flag'],
  flagOff: ['flag', 'outlined-flag'],
  speaker: ['speaker.wave.2.fill', 'volume-up'],
  speakerOff: ['speaker.slash.fill', 'volume-off'],
  listening: ['headphones', 'headphones'],
  slow: ['tortoise.fill', 'slow-motion-video'],
  play: ['play.fill', 'play-arrow'],
  pause: ['pause.fill', 'pause'],
  stop: ['stop.fill', 'stop'],
  show: ['eye', 'visibility'],
  hide: ['eye.slash', 'visibility-off'],
  tick: ['checkmark.circle.fill', 'check-circle'],
  cross: ['xmark.circle.fill', 'cancel'],
  again: ['arrow.counterclockwise', 'replay'],
  flip: ['arrow.left.arrow.right', 'flip'],
  quiz: ['questionmark.square.fill', 'quiz'],
  table: ['tablecells.fill', 'table-rows'],
  plus: ['plus', 'add'],
  minus: ['minus', 'remove'],
  remove: ['minus.circle', 'remove-circle-outline'],
  radioOn: ['largecircle.fill.circle', 'radio-button-checked'],
  radioOff: ['circle', 'radio-button-unchecked'],
  boxOn: ['checkmark.square.fill', 'check-box'],
  boxMixed: ['minus.square.fill', 'indeterminate-check-box'],
  boxOff: ['square', 'check-box-outline-blank'],
} as const;

export type IconName = keyof typeof ICONS;
export type IconProps = { name: IconName; color: ColorRole; size?: number };
