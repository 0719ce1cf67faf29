export * from './look';
export * from './measures';
export * from './palette';
