export { assembleMenu, type PaperDish, type PaperMenu, UNREADABLE_TEXT } from './assemble-menu';
export { buildMenuDishes } from './build-menu-dishes';
export { classifyLines } from './classify-lines';
export * from './paper-line';
export { splitText } from './split-text';
