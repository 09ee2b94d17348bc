// The shipped sounds.

import { clips } from '@/assets/content/clips';
import silence from '@/assets/sounds/silence.mp3';

import type { Sounds } from './expo-player';

export const bundledSounds: Sounds = { clips, silence };
