export * from './defineMessages';
export * from './enums';
export * from './formats';
export * from './issues';
export * from './places';
