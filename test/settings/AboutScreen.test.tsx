import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import licenses from '../../src/app/settings/licenses.json';
import { renderScreen } from '../support/renderScreen';
import { launchTestApp } from '../support/TestApp';

const extractWords = (text) => text.match(/\w+/g);

describe('AboutScreen', () => {
  it('shows the safe temperatures in the selected units', async () => {
    const app = await launchTestApp();
    app.services.settings.units.set('F');

    renderScreen(app, 'about');

    expect(screen.getByText('165 °F')).toBeOnTheScreen();
  });

  it('expands a licence to its text', async () => {
    renderScreen(await launchTestApp(), 'about');

    fireEvent.press(screen.getByRole('button', { name: /^Barlow fonts/ }));

    expect(screen.getByText(/^Copyright 2017 The Barlow Project Authors/)).toBeOnTheScreen();
  });

  it.each([
    ['barlow', 'assets/bundled/fonts/OFL.txt'],
    ['lucide', 'node_modules/lucide-react-native/LICENSE'],
  ])('bundles the complete %s licence of %s', (licenseName, sourcePath) => {
    const expectedWords = extractWords(readFileSync(sourcePath, 'utf8'));

    expect(extractWords(licenses[licenseName].join(' '))).toEqual(expectedWords);
  });
});
