import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { RowSeparator } from '../../components/RowSeparator';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Typography } from '../../components/Typography';
import { useHousehold, useIsOwner } from '../../hooks/useHousehold';
import { useHouseholdSettings } from '../../hooks/useHouseholdSettings';
import { HOUSEHOLD_NAME_RULE } from '../../utils/formRules';
import { InvitePanel } from './InvitePanel';
import { MemberRow } from './MemberRow';
import { RenameSheet } from './RenameSheet';

export function HouseholdCard() {
  const household = useHousehold();
  const isOwner = useIsOwner();
  const { updateHousehold } = useHouseholdSettings();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <SurfaceCard className="pb-1">
      <View className="flex-row items-center pl-3.5 pr-1 pt-3.5">
        <View className="flex-1">
          <Typography variant="overline" color="textSecondary">
            Household
          </Typography>
          <Typography role="heading" variant="heading">
            {household.name}
          </Typography>
        </View>
        {isOwner && (
          <IconButton
            variant="plain"
            icon={Pencil}
            label="Rename household"
            onPress={() => setIsRenaming(true)}
          />
        )}
      </View>
      {household.members.map((member, index) => (
        <Fragment key={member.id}>
          {index > 0 && <RowSeparator />}
          <MemberRow member={member} index={index} />
        </Fragment>
      ))}
      {household.inviteCode && (
        <InvitePanel inviteCode={household.inviteCode} />
      )}
      {isRenaming && (
        <RenameSheet
          title="Rename household"
          label="Household name"
          name={household.name}
          rule={HOUSEHOLD_NAME_RULE}
          onSave={name => updateHousehold({ name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </SurfaceCard>
  );
}
