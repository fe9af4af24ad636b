// In a browser each sheet is its own portal and needs no host.
export { Fragment as SheetHost } from 'react';
