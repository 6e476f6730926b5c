import { useState, type ReactElement } from 'react';
import licenses from '../../../assets/licenses.json';
import { ListRow, RowGroup, Screen, Text } from '../../../components';
import { LicenseSheet, type License } from './LicenseSheet';

const MAX_LISTED_NAMES = 3;

function summarizeComponents(license: License): string {
  const names = license.notices.flatMap((notice) => notice.names);
  return names.length > MAX_LISTED_NAMES ? `${names.length} components` : names.join(', ');
}

export function LicensesScreen(): ReactElement {
  const [openLicense, setOpenLicense] = useState<License>();
  return (
    <Screen>
      <Text color="textMuted" padding={4}>
        Sonotrail is built with open-source software. Choose a license to read its terms and see who
        made each part.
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
