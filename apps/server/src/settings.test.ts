import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/menu',
  PUBLIC_URL: 'https://menu.example.test/',
  SESSION_SECRET: 'dGhpcyBpcyBhIHNlY3JldCBvZiB0aGUgdGVzdHMgb25seQ',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'menu@example.test',
};

test.each(Object.keys(ENVIRONMENT))('an empty %s is reported by name', (name) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name}: is required`);
});

test('an invalid value is not quoted', () => {
  expect(() => parseSettings({ ...ENVIRONMENT, DATABASE_URL: 'mysql://user:hunter2@host' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(parseSettings(ENVIRONMENT).PUBLIC_URL).toBe('https://menu.example.test');
});
