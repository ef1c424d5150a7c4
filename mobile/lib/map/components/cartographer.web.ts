import type { Cartographer } from '../types';
import { outline } from './outline';

export const cartographer = (): Cartographer => outline;
