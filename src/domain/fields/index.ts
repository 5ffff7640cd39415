export * from './field';
export * from './fill';
export * from './placeholders';
export { isLiteral, LITERAL_MARK, mapInline } from './tree';
