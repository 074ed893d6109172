import { describe, expect, it } from 'vitest';
import { type Component, listUsedComponents } from '../src';

function createComponents(...names: string[]): Component[] {
  return names.map((name) => ({ name, ingredients: [] }));
}

function listUsedNames(ingredient: string, components: readonly Component[]): string[] {
  return listUsedComponents({ name: '', ingredients: [ingredient] }, components).map(({ name }) => name);
}

describe('listUsedComponents', () => {
  it('tells apart components that share a word', () => {
    const components = createComponents('sauce verte', 'sauce rouge', 'sauce maison');
    expect(listUsedNames('sauce maison', components)).toEqual(['sauce maison']);
  });

  it('finds a name of one character at the end of a word', () => {
    expect(listUsedNames('自家製麺', createComponents('麺'))).toEqual(['麺']);
  });

  it('returns components in the order of their list', () => {
    expect(listUsedNames('pesto and aioli', createComponents('aioli', 'pesto'))).toEqual(['aioli', 'pesto']);
  });

  it('finds a component that replaced another in the same array', () => {
    const components = createComponents('aioli');
    listUsedNames('pesto', components);
    components[0] = { name: 'pesto', ingredients: [] };
    expect(listUsedNames('pesto', components)).toEqual(['pesto']);
  });
});
