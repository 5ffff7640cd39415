export * from './field';
export * from './fill';
export * from './place';
export * from './placeholders';
export { LITERAL_MARK, mapInline } from './tree';
