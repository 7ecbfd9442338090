import { usePathname } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../ui/Sheet';
import { TextLink } from '../../ui/TextLink';
import { useSheet } from '../../ui/useSheet';
import { LEGAL_PAGES, LegalText } from './LegalText';
import type { LegalPage } from './LegalText';

function LegalSheet({ page, ...sheet }: { page: LegalPage; open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t(`me.legal.${page}`)}>
      <LegalText page={page} />
    </Sheet>
  );
}

function LegalLink({ page }: { page: LegalPage }): ReactNode {
  const { t } = useTranslation();
  const [sheet, showSheet] = useSheet();
  return (
    <>
      <TextLink variant="meta" tone="fg-soft" label={t(`me.legal.${page}`)} onPress={showSheet} />
      <LegalSheet {...sheet} page={page} />
    </>
  );
}

/** The legal texts for someone who has not signed in. */
export function LegalLinks(): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      {LEGAL_PAGES.map((page) => (
        <LegalLink key={page} page={page} />
      ))}
    </View>
  );
}

/** Opens the text that the address names, so that `/legal/privacy` can be given out as a public link. */
export function LinkedLegalText(): ReactNode {
  const pathname = usePathname();
  const [page] = useState(LEGAL_PAGES.find((name) => pathname === `/legal/${name}`));
  const [open, setOpen] = useState(true);
  return page && <LegalSheet page={page} open={open} onClose={() => setOpen(false)} />;
}
