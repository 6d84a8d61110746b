// moment ships no declarations for its locale files.
declare module 'moment/locale/*';
