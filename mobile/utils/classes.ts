import { type ClassValue, clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names; where two conflict, the later wins. */
export const classes = (...names: ClassValue[]): string => twMerge(clsx(names));
