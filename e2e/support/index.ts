export { expect, type Fixtures, START_TIME, test } from './fixtures';
export * from './network';
export { defineScenes } from './scenes';
export type { Account, Member, Row, Staff, TestServer } from './server';
