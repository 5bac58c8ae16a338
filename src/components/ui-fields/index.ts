export * from './CalendarButton';
export * from './CountryField';
export * from './CountrySheet';
export * from './DateField';
export * from './FieldFrame';
export * from './OptionField';
export * from './SelectField';
export * from './TextField';
