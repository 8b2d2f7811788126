import type { ComponentProps } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import type { Voucher } from '@/services/api/types';
import { formatShortDate, getDateInTimezone } from '@/utils/dates';

import { RewardTile } from './RewardTile';

function describeVoucher({ state, issuedAt, validTo }: Voucher): string {
  const date = formatShortDate(state === 'used' ? getDateInTimezone(issuedAt) : validTo);
  return t(`loyalty.vouchers.details.${state}`, { date });
}

interface VoucherSectionProps extends ComponentProps<typeof SectionHeader> {
  vouchers: Voucher[];
}

export function VoucherSection({ vouchers, ...headerProps }: VoucherSectionProps) {
  if (vouchers.length === 0) return null;
  return (
    <>
      <SectionHeader {...headerProps} />
      <RowGroup>
        {vouchers.map((voucher) => (
          <RewardTile
            key={voucher.id}
            title={voucher.title}
            imageUrl={voucher.imageUrl}
            isInactive={voucher.state !== 'issued'}
            trailing={
              <Tag
                label={t(`loyalty.vouchers.states.${voucher.state}`)}
                tone={voucher.state === 'issued' ? 'savings' : 'neutral'}
              />
            }
          >
            {voucher.state === 'issued' && (
              <Text variant="footnote" color="muted">
                {t('loyalty.vouchers.appliesAtNextScan')}
              </Text>
            )}
            <Text variant="footnote" color="muted">
              {describeVoucher(voucher)}
            </Text>
          </RewardTile>
        ))}
      </RowGroup>
    </>
  );
}
