import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { LabelButton } from '../../components/LabelButton';
import { Typography } from '../../components/Typography';
import { useHouseholdSettings } from '../../hooks/useHouseholdSettings';
import { InviteSheet } from './InviteSheet';
import { RequestConfirmSheet } from './RequestConfirmSheet';

export function InvitePanel({ inviteCode }: { inviteCode: string }) {
  const { rotateInviteCode } = useHouseholdSettings();
  const [sheet, setSheet] = useState<'invite' | 'rotate'>();
  const formattedCode = `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
  return (
    <View className="mx-2.5 mb-1.5 mt-1 flex-row flex-wrap items-center justify-between gap-2 rounded-medium bg-surface-muted py-2 pl-3.5 pr-2">
      <View>
        <Typography variant="micro" color="textSecondary">
          Invite code
        </Typography>
        <Typography selectable variant="bodyStrong" className="tracking-[2px]">
          {formattedCode}
        </Typography>
      </View>
      <LabelButton
        variant="outlined"
        isCompact
        icon={Share}
        label="Invite"
        onPress={() => setSheet('invite')}
      />
      {sheet === 'invite' && (
        <InviteSheet
          formattedCode={formattedCode}
          onRotate={() => setSheet('rotate')}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'rotate' && (
        <RequestConfirmSheet
          icon={RefreshCw}
          title="Get a new code?"
          message={`${formattedCode} will stop working. Everyone who has already joined stays.`}
          confirmLabel="Get a new code"
          request={rotateInviteCode}
          onClose={() => setSheet('invite')}
        />
      )}
    </View>
  );
}
