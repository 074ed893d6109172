export { assembleMenu, type PaperDish, type PaperMenu, UNREADABLE_TEXT } from './assemble-menu';
export { buildMenuDishes } from './build-menu-dishes';
export { classifyLines } from './classify-lines';
export * from './paper-line';
export { addServerEvidence, needsPredictions } from './predictions';
export { isTextTooLong, splitText } from './split-text';
export { suggestLanguage } from './suggest-language';
