import isEqual from 'lodash/isEqual';
import upperFirst from 'lodash/upperFirst';
import xorWith from 'lodash/xorWith';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipList } from '@/components/common';
import { Field, SelectField } from '@/components/form';
import { Sheet } from '@/components/modal';
import { formatClosureRules } from '@/features/places/hoursFormat';

import type { HoursDraft, Weekday } from './hoursDraft';
import { WeekdayToggles } from './WeekdayToggles';

type ClosureRule = HoursDraft['closureRules'][number];
type ClosureRulesFieldProps = { value: ClosureRule[]; onChange: (rules: ClosureRule[]) => void };

const WEEKS = [1, 2, 3, 4, 5, -1] as const;
const HOLIDAYS = ['new_year', 'seollal', 'seollal_period', 'chuseok', 'chuseok_period'] as const;

/** Closures such as "the 2nd and 4th Monday" and "the Chuseok holidays". */
export function ClosureRulesField({ value, onChange }: ClosureRulesFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [weekday, setWeekday] = useState<Weekday>(
    () => value.find((rule) => 'weekday' in rule)?.weekday ?? 'mon',
  );

  function renderRuleChip(rule: ClosureRule, label: string): ReactElement {
    return (
      <Chip
        key={label}
        role="checkbox"
        label={upperFirst(label)}
        isSelected={value.some((selectedRule) => isEqual(selectedRule, rule))}
        onPress={() => onChange(xorWith(value, [rule], isEqual))}
      />
    );
  }

  return (
    <>
      <SelectField
        label={t('placeForm.hours.closures')}
        value={formatClosureRules(value).join('\n')}
        placeholder={t('placeForm.hours.noClosures')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isVisible={isSheetOpen}
        title={t('placeForm.hours.closures')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Field label={t('placeForm.hours.closureWeekday')}>
          <WeekdayToggles role="radio" selectedDays={[weekday]} onPress={setWeekday} />
        </Field>
        <Field label={t('placeForm.hours.closureWeeks')}>
          <ChipList isWrapping>
            {WEEKS.map((week) =>
              renderRuleChip({ kind: 'monthly', weekday, week }, t(`places.hours.weeks.${week}`)),
            )}
          </ChipList>
        </Field>
        <Field label={t('placeForm.hours.closureHolidays')}>
          <ChipList isWrapping>
            {HOLIDAYS.map((holiday) =>
              renderRuleChip({ kind: 'holiday', holiday }, t(`places.hours.holidays.${holiday}`)),
            )}
          </ChipList>
        </Field>
        <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}
