export const termsMessages = {
  title: 'Terms and conditions',
  welcome: 'Fevers, doses and everyday health, kept on this device.',
  welcomeDetail:
    'No account, no internet connection and no tracking. Please read the terms before you start.',
  agree: 'I agree',
  acceptedOn: (date: string): string => `You agreed to these terms on ${date}.`,
  disclaimerTitle: 'Medical disclaimer',
  disclaimer:
    'This app keeps records. It does not diagnose or treat, and it is no substitute for a doctor, nurse or pharmacist. It supplies no dosage values: always check the label or ask a clinician. In an emergency, or if too much medicine may have been given, call your emergency number or a poison centre at once.',
  sections: [
    {
      title: '1. What the dose check can know',
      text: 'It compares the doses logged on this device with the interval and limit that you entered. A dose shown as safe only meets those rules. The app cannot know about a dose that nobody logged here, a mistyped rule, a wrong clock, an allergy, an interaction between medicines, or whether a medicine suits the person at all.',
    },
    {
      title: '2. Your responsibility',
      text: 'Every decision about care and medicine is yours. You confirm that you are an adult, and that you may keep health records for each person you add.',
    },
    {
      title: '3. Your privacy',
      text: 'Your records are stored only on this device. The app has no account, advertising or analytics, asks for no permission and sends nothing anywhere. Records leave it only when you export, print or add a calendar reminder. Anyone who can unlock this device can open the app.',
    },
    {
      title: '4. Keeping your records',
      text: 'Your records are left out of cloud backups. Losing the device, removing the app or clearing the browser’s data erases them, and nobody can recover them for you. Save a backup from Settings regularly.',
    },
    {
      title: '5. No warranty',
      text: 'The app is provided as it is, without a warranty of any kind. As far as the law allows, its makers are not liable for harm or loss that arises from using it. Nothing here limits rights that the law does not allow to be limited.',
    },
    {
      title: '6. Ending',
      text: 'You can stop at any time. “Delete all data” in Settings erases everything that the app has stored.',
    },
  ],
};
