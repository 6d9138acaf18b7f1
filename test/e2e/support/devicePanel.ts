import { expect, type Locator, type Page } from '@playwright/test';

import type { PermissionStatus } from '@/services/mediaIndex';

type SwitchName =
  'Airplane mode' | 'Navigation prompt' | 'Phone call' | 'Storage removed' | 'App in background';

/** Drives the simulated phone. Each method opens the panel, uses one control and closes it. */
export class DevicePanel {
  constructor(private readonly page: Page) {}

  setSwitch(name: SwitchName, isOn: boolean) {
    return this.runInPanel(async (panel) => {
      const control = panel.getByRole('switch', { name });
      // Not setChecked: some switches move only after the media server has answered.
      if ((await control.isChecked()) !== isOn) await control.click();
      await expect(control).toBeChecked({ checked: isOn });
    });
  }

  unplugHeadphones() {
    return this.pressButton('Headphones', 'Unplug headphones');
  }

  pressHeadsetButton(name: 'Previous' | 'Play/pause' | 'Next') {
    return this.pressButton('Headphones', name);
  }

  /** A permanent loss of the audio focus. */
  startOtherPlayer() {
    return this.pressButton('Other apps', 'Start another music app');
  }

  pressLockScreenButton(name: 'Previous' | 'Play' | 'Pause' | 'Next' | 'Stop') {
    return this.pressButton('Lock screen', name);
  }

  seekOnLockScreen(positionSeconds: number) {
    return this.runOnLockScreen((card) => card.getByRole('slider').fill(String(positionSeconds)));
  }

  /** The card has the title, the artist, an image named "Cover", a slider and the buttons. */
  runOnLockScreen<Result>(action: (card: Locator) => Promise<Result>) {
    return this.runInPanel((panel) => action(panel.getByRole('region', { name: 'Lock screen' })));
  }

  /** As on a phone, the app learns of the change when it next asks, or returns to the foreground. */
  async setPermission(name: 'Music and audio' | 'Microphone', status: PermissionStatus) {
    await this.runInPanel((panel) => panel.getByRole('combobox', { name }).selectOption(status));
  }

  /** An empty phrase is silence. */
  setSpokenPhrase(phrase: string) {
    return this.runInPanel((panel) => panel.getByLabel('Spoken phrase').fill(phrase));
  }

  getDemoStreamUrl() {
    return this.runInPanel((panel) => panel.getByLabel('Demo stream URL').inputValue());
  }

  /** Restarts the app on an empty Documents directory, which Import fills. */
  async switchToIos() {
    const select = (await this.openPanel()).getByRole('combobox', { name: 'Music files' });
    await Promise.all([this.page.waitForEvent('load'), select.selectOption('ios')]);
  }

  answerPermissionPrompt(answer: 'allow' | 'deny') {
    return this.page
      .getByRole('dialog', { name: /^Allow Trackfold to/ })
      .getByRole('button', { name: answer === 'allow' ? 'Allow' : 'Don’t allow', exact: true })
      .click();
  }

  /** Follows the app's "Open settings": grants the media permission there, and returns to the app. */
  async grantInSystemSettings() {
    const settings = this.page.getByRole('dialog', { name: 'System settings' });
    await settings.getByRole('combobox', { name: 'Music and audio' }).selectOption('granted');
    await settings.getByRole('button', { name: 'Return to Trackfold' }).click();
  }

  private pressButton(sectionName: string, name: string) {
    return this.runInPanel((panel) =>
      panel.getByRole('region', { name: sectionName }).getByRole('button', { name }).click(),
    );
  }

  private async openPanel() {
    await this.page.getByRole('button', { name: 'Device panel' }).click();
    return this.page.getByRole('dialog', { name: 'Device panel' });
  }

  private async runInPanel<Result>(action: (panel: Locator) => Promise<Result>) {
    const panel = await this.openPanel();
    const result = await action(panel);
    await panel.getByRole('button', { name: 'Close' }).click();
    return result;
  }
}
