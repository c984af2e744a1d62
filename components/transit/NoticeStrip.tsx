import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotices } from '@/hooks/useNotices';

interface NoticeStripProps {
  /** Limits the strip to the notices of these lines. */
  lineIds?: readonly string[];
}

/** The first notice and the number of others; it opens the Notices screen. */
export function NoticeStrip({ lineIds }: NoticeStripProps): ReactElement | null {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const navigation = useNavigation();
  const [notice, ...otherNotices] = useNotices(lineIds);
  if (!notice) return null;

  const text = notice[`text_${locale}`];
  const noticeCount = otherNotices.length + 1;
  return (
    <Banner
      icon="megaphone"
      message={noticeCount > 1 ? t('transit.noticeSummary', { noticeCount, text }) : text}
      numberOfLines={3}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
