export * from './blockLook';
export * from './textWidth';
export * from './tokens';
