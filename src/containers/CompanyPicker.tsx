import { useState, type ReactElement } from 'react';

import { Chip } from '../components/Chip';
import { OptionField, type OptionFieldProps } from '../components/OptionField';
import { SelectSheet } from '../components/SelectSheet';
import { useCurrentUser } from '../hooks/me';
import { t } from '../i18n';
import type { SelectOption } from '../types/ui';

const ALL_COMPANIES = 'all';

function useCompanyOptions(): SelectOption[] {
  return useCurrentUser().managedCompanies.map(({ id, name }) => ({ value: id, label: name }));
}

/** A form field for one of the manager's companies. The value is the company's id. */
export function CompanyPicker(
  fieldProps: Pick<OptionFieldProps<string>, 'value' | 'onChange' | 'error' | 'isDisabled'>,
): ReactElement {
  return (
    <OptionField
      {...fieldProps}
      label={t('common.company.label')}
      placeholder={t('common.company.placeholder')}
      options={useCompanyOptions()}
    />
  );
}

interface CompanyFilterChipProps {
  /** A company's id, or undefined for all companies. */
  value: string | undefined;
  onChange: (companyId: string | undefined) => void;
}

/** A list filter. Renders nothing for a user with fewer than two managed companies. */
export function CompanyFilterChip({
  value,
  onChange,
}: CompanyFilterChipProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const options = useCompanyOptions();
  if (options.length < 2 && value === undefined) return null;

  return (
    <>
      <Chip
        kind="menu"
        label={options.find((option) => option.value === value)?.label ?? t('common.company.label')}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isVisible={isOpen}
        title={t('common.company.label')}
        options={[{ value: ALL_COMPANIES, label: t('common.company.all') }, ...options]}
        value={value ?? ALL_COMPANIES}
        onSelect={(companyId) => onChange(companyId === ALL_COMPANIES ? undefined : companyId)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
