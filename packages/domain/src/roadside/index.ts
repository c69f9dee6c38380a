export * from './entities.ts';
export * from './phonetic.ts';
