import { useState, type ReactElement } from 'react';
import licenses from '../../../assets/licenses.json';
import { ListRow, RowGroup, Screen, Text } from '../../../components';
import { LicenseSheet, type License } from './LicenseSheet';

function summarizeComponents(license: License): string {
  const names = license.notices.flatMap((notice) => notice.names);
  return names.length > 1 ? `${names.length} components` : names.join();
}

export function LicensesScreen(): ReactElement {
  const [openLicense, setOpenLicense] = useState<License>();
  return (
    <Screen>
      <Text color="textMuted" padding={4}>
        Sonotrail is built with open-source software under these licenses.
      </Text>
      <RowGroup>
        {licenses.map((license) => (
          <ListRow
            key={license.name}
            title={license.name}
            subtitle={summarizeComponents(license)}
            onPress={() => setOpenLicense(license)}
          />
        ))}
      </RowGroup>
      {openLicense && (
        <LicenseSheet license={openLicense} onClose={() => setOpenLicense(undefined)} />
      )}
    </Screen>
  );
}
