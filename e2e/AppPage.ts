import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the browser preview as a reader would. */
export class AppPage {
  constructor(readonly page: Page) {}

  async open(path = '/') {
    await this.page.goto(path);
    await this.findControl('Settings').waitFor({ timeout: 180_000 });
  }

  findControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  findText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** Presses each of the buttons in turn. */
  async press(...names: (string | RegExp)[]) {
    for (const name of names) await this.findControl(name).click();
  }

  /** A virtualised list renders a row only when it is near the screen. */
  async scrollToButton(name: RegExp) {
    await this.page.mouse.move(150, 200);
    while (!(await this.findControl(name).isVisible())) await this.page.mouse.wheel(0, 300);
  }

  async choose(name: string | RegExp, role: Role = 'radio') {
    await this.findControl(name, role).click();
  }

  async fill(label: string, text: string) {
    await this.findControl(label, 'textbox').fill(text);
  }

  async pickFile(buttonName: string, name: string, content: string | Buffer) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(buttonName)]);
    await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  async importFile(content: string | Buffer) {
    await this.press('Import');
    await this.pickFile('Choose a file', 'My Clippings.txt', content);
    await this.press(/^Confirm/);
    await this.findControl('Settings').waitFor();
  }

  /** Presses a button that opens the share sheet, and returns the shared file. */
  async download(buttonName: string | RegExp) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.press(buttonName)]);
    return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
  }

  /** Waits first, because a session ignores a tap that closely follows an answer. */
  async answer(name: string) {
    await this.page.waitForTimeout(400);
    await this.press(name);
  }
}
