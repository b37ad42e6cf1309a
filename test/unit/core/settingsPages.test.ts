import { listSettingsIntents } from '../../../src/domain/system/settingsPages';

test('an app page falls back to the app list, then to the settings root', () => {
  expect(listSettingsIntents('appDetails', 'org.example.notes')).toEqual([
    {
      action: 'android.settings.APPLICATION_DETAILS_SETTINGS',
      data: 'package:org.example.notes',
    },
    { action: 'android.settings.MANAGE_APPLICATIONS_SETTINGS' },
    { action: 'android.settings.SETTINGS' },
  ]);
});
