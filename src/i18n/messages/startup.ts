export const startupMessages = {
  locked: {
    title: 'Already open in another tab',
    message:
      'Your records can be open in only one tab at a time. Use that tab, or close it and try again here.',
  },
  newer: {
    title: 'This version is too old for your records',
    message:
      'They were saved by a newer version of the app, and have been left untouched. Update the app to open them.',
  },
  insecure: {
    title: 'This address is not secure',
    message: 'Browsers store records only for secure pages. Open the app through https:// or on localhost.',
  },
  failed: {
    title: 'Your records could not be opened',
    message:
      'They have been left untouched. Check that this device has free storage and that this is not a private browser window, then try again. Do not uninstall the app or clear its data: that would erase them.',
  },
};
