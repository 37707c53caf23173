import { expect } from '@playwright/test';

/** Monday 10 March 2025, 10:00 in Berlin. */
const DEFAULT_TIME = '2025-03-10T10:00+01:00';

const toPrefixPattern = (name) => (typeof name === 'string' ? new RegExp(`^${RegExp.escape(name)}`) : name);

/** The page object of the whole app. A string `name` matches the start of an accessible name. */
export class AppPage {
  tapCount = 0;

  constructor(page) {
    this.page = page;
  }

  /** The topmost dialog or, without one, the visible screen. */
  get scope() {
    return this.page.getByRole('main').or(this.page.getByRole('dialog')).last();
  }

  getControl(name, role = 'button') {
    return this.scope.getByRole(role, { name: toPrefixPattern(name) });
  }

  getText(text) {
    return this.scope.getByText(text);
  }

  getInput(label) {
    return this.scope.getByLabel(toPrefixPattern(label)).and(this.page.locator('input, textarea'));
  }

  async tapControl(name, role = 'button') {
    this.tapCount += 1;
    await this.getControl(name, role).last().click();
    // Navigation renders in later tasks. A background task runs after them, so no query finds the old screen.
    await this.page.evaluate(() => window.scheduler.postTask(() => undefined, { priority: 'background' }));
  }

  selectChip(name) {
    return this.tapControl(name, 'radio');
  }

  async fillInputs(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      if (value !== undefined) await this.getInput(label).fill(String(value));
    }
  }

  async chooseFile(content) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapControl(/Choose \w+ file/);
    const file = { name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
    await (await chooser).setFiles(file);
  }

  /** Taps Save and waits until the form has closed. */
  async saveForm() {
    const form = await this.getControl('Save').elementHandle();
    await this.tapControl('Save');
    await form.waitForElementState('hidden');
  }

  async expectScreen(title) {
    await expect(this.page.getByRole('heading', { level: 1, name: toPrefixPattern(title) })).toBeVisible();
  }

  /** Freezes `Date` at `time`, and makes the app read it as it does on resume. Timers keep running. */
  async setTime(time) {
    await this.page.clock.setFixedTime(new Date(time));
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  /** Starts from a fresh installation, agrees to the terms and creates the first profile. */
  async completeOnboarding({ time = DEFAULT_TIME, name = 'Kid A', ...profile } = {}) {
    if (time) await this.setTime(time);
    await this.page.goto('/');
    await this.tapControl('I agree');
    await this.submitProfile({ name, ...profile });
  }

  async submitProfile({ name, birthDate, allergies, sex }) {
    await this.fillInputs({ Name: name, 'Birth date': birthDate, Allergies: allergies });
    if (sex) await this.selectChip(sex);
    await this.saveForm();
    await this.expectScreen(name);
  }

  async addProfile(profile) {
    await this.tapControl(/switch profile$/);
    await this.tapControl('Add profile');
    await this.submitProfile(profile);
  }

  async switchProfile(name) {
    await this.tapControl(/switch profile$/);
    await expect(this.page.getByRole('dialog')).toBeVisible();
    await this.tapControl(name);
    await this.expectScreen(name);
  }

  async goBack() {
    const screen = await this.getControl(/^Back$/).elementHandle();
    await this.tapControl(/^Back$/);
    await screen.waitForElementState('hidden');
  }

  /** Adds an as-needed medication. Starts and ends on Home. */
  async addMedication({
    name = 'Syrup A',
    amount = 5,
    unit = 'mL',
    interval = 4,
    limit,
    ingredients,
    isVitamin,
  } = {}) {
    await this.tapControl('Medicine');
    await this.tapControl('Add medication');
    await this.fillInputs({
      Name: name,
      'Dose amount': amount,
      'Dose unit': unit,
      'Minimum interval': interval,
      'Maximum doses': limit,
      'Active ingredients': ingredients,
    });
    if (isVitamin) await this.selectChip('Vitamin');
    await this.saveForm();
    await this.goBack();
  }

  /** Opens Log dose from a medication's own button. */
  async openDoseForm(medication = 'Syrup A') {
    await this.tapControl(`Log dose, ${medication}`);
    await expect(this.getInput('Amount')).toBeVisible();
  }

  async logDose(medication) {
    await this.openDoseForm(medication);
    await this.saveForm();
  }

  logTemperature(value) {
    return this.addEntry('Log temperature', { Temperature: value });
  }

  /** Opens a form with the button `name`, fills it in and saves it. */
  async addEntry(name, valuesByLabel = {}) {
    await this.tapControl(name);
    await this.fillInputs(valuesByLabel);
    await this.saveForm();
  }
}
