export * from './disclaimer';
export * from './uk-question';
