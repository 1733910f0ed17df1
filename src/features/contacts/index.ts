export { ContactFormSheet } from './components/ContactFormSheet';
export { ContactRow } from './components/ContactRow';
export { ContactSheet } from './components/ContactSheet';
export { MoveTextNotice } from './components/MoveTextNotice';
export { PersonPicker } from './components/PersonPicker';
export { PersonRow } from './components/PersonRow';
export { SiteNotes } from './components/SiteNotes';
export { formatEarlierDates, isJobTask } from './domain/texts';
