/** Joins class names; of two that set the same property, the later one wins. */
export { twMerge as mergeClassNames } from 'tailwind-merge';
