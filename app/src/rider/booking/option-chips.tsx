import Accessibility from 'lucide-react-native/icons/accessibility';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { NeedsFields, NoteField } from '../../ride-options/needs-fields.tsx';
import { ScheduleFields } from '../../ride-options/schedule-fields.tsx';
import { needsText, scheduleText } from '../../ride-options/text.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { bookingText } from './text.ts';
import type { Booking } from './use-booking.ts';

/** When the ride is and who is coming. The dialogs apply each change at once, so closing loses nothing. */
export function OptionChips({ booking }: { booking: Booking }): ReactNode {
  const text = { ...useText(needsText), ...useText(scheduleText), ...useText(bookingText) };
  const format = useFormat();
  const { colors } = useTheme();
  const [openDialog, setOpenDialog] = useState<'schedule' | 'needs' | null>(null);
  const { needs, schedule, plan, isRequesting: disabled } = booking;
  const chipProps = {
    disabled,
    style: { paddingHorizontal: space.md, gap: space.xs, flexGrow: 1 },
  };
  const details = [
    needs.wheelchair && text.wheelchair,
    needs.serviceAnimal && text.serviceAnimal,
    needs.note.trim(),
  ].filter(Boolean);

  const closeDialog = (): void => setOpenDialog(null);
  const dialogProps = {
    onClose: closeDialog,
    actions: <Button label={text.done} onPress={closeDialog} />,
  };

  return (
    <>
      <Row wrap>
        <Chip
          {...chipProps}
          role="button"
          icon={Clock}
          label={
            plan.pickupAt
              ? text.pickupAt(format.dateTime(plan.pickupAt))
              : text.modes[schedule.mode]
          }
          accessibilityHint={text.scheduleTitle}
          selected={schedule.mode !== 'now'}
          onPress={() => setOpenDialog('schedule')}
        />
        <Chip
          {...chipProps}
          role="button"
          icon={Users}
          label={text.riders(needs.passengers)}
          onPress={() => setOpenDialog('needs')}
        />
        <Chip
          {...chipProps}
          label={text.skisShort}
          selected={needs.skis}
          onPress={() => booking.choose({ needs: { ...needs, skis: !needs.skis } })}
        />
        <IconButton
          icon={Accessibility}
          label={text.accessOptions}
          disabled={disabled}
          style={{ borderWidth: 1, borderColor: colors.outline }}
          onPress={() => setOpenDialog('needs')}
        />
      </Row>
      {details.length > 0 && (
        <Text variant="secondary" weight={600} color="accent" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      )}
      {openDialog === 'schedule' && (
        <Dialog title={text.scheduleTitle} {...dialogProps}>
          <ScheduleFields
            value={schedule}
            plan={plan}
            allowsNow={!booking.existing}
            onChange={(changed) => booking.choose({ schedule: changed })}
          />
        </Dialog>
      )}
      {openDialog === 'needs' && (
        <Dialog title={text.needsTitle} message={text.needsHint} {...dialogProps}>
          {booking.fitError ? <Banner title={booking.fitError} /> : null}
          <NeedsFields value={needs} onChange={(changed) => booking.choose({ needs: changed })} />
          <NoteField
            value={needs.note}
            onChangeText={(note) => booking.choose({ needs: { ...needs, note } })}
            onSubmitEditing={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}
