import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, it } from 'vitest';

function runCheckMenu(fixtureName) {
  const filePath = path.join(__dirname, 'fixtures', fixtureName);
  return spawnSync('npm', ['run', '-s', 'menu:check', '--', filePath], {
    cwd: path.join(__dirname, '../../..'),
    encoding: 'utf8',
  });
}

it('prints the dishes as JSON', () => {
  expect(JSON.parse(runCheckMenu('menu.jsonld').stdout).dishes[0]).toMatchObject({
    section: 'Fish & chips',
    name: 'Cod',
    description: 'In batter',
    ingredients: [],
    price: 9.5,
    currency: 'GBP',
  });
});

it('fails with the row and cause of a problem', () => {
  expect(runCheckMenu('invalid-price.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'Row 3 "Steak": the price is not one non-negative amount, received "twenty"\n',
  });
});
