import { ACCIDENT_LIMITS, formatCount, partySchema, witnessSchema, type Party } from '@companion/domain';
import { ChoiceChips, FoldingSection, SectionHeading, TextField } from '@companion/ui';
import CarFront from 'lucide-react-native/icons/car-front';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Contact from 'lucide-react-native/icons/contact';
import Eye from 'lucide-react-native/icons/eye';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import type { Draft } from '../use-draft';
import { LineFields, PeopleFields, type LineLayout } from './LineFields';
import { OwnDetailsSheet } from './OwnDetailsSheet';
import { SafetyPanel } from './SafetyPanel';
import { WhenAndWhere } from './WhenAndWhere';

const ANSWERS = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
  { value: 'unanswered', label: 'Not sure yet' },
] as const;

const PARTY: LineLayout<Party> = {
  name: { label: 'Their name', autoCapitalize: 'words' },
  insurer: { label: 'Their insurer', autoCapitalize: 'words' },
  plate: { label: 'Their license plate', autoCapitalize: 'characters' },
};
const MORE_OF_PARTY: LineLayout<Party> = {
  phone: { label: 'Their phone', inputMode: 'tel' },
  policyNumber: { label: 'Their policy number', autoCapitalize: 'characters' },
  vehicle: { label: 'Their vehicle', placeholder: 'Color, make and model' },
};
const WITNESS: LineLayout<Party> = {
  name: { label: 'Name', autoCapitalize: 'words' },
  phone: { label: 'Phone', inputMode: 'tel' },
};
const POLICE = {
  officer: { label: "Officer's name" },
  badge: { label: 'Badge number' },
  reportNumber: { label: 'Report number' },
};
const CONDITIONS = {
  weather: { label: 'Weather and light', placeholder: 'Light rain, after dark' },
  road: { label: 'Road', placeholder: 'Wet, two lanes, roadwork' },
};

export function DetailsStep({ draft, notices }: { draft: Draft; notices: ReactNode }): ReactNode {
  const { report, vehicle, change } = draft;
  const { injuries, description, otherParty, furtherParties, witnesses } = report;
  const nearLimit = description.length > ACCIDENT_LIMITS.description * 0.9;
  return (
    <>
      <SafetyPanel vehicleId={vehicle?.id} />
      {notices}
      <ChoiceChips
        label="Any injuries?"
        options={ANSWERS}
        value={injuries === null ? 'unanswered' : injuries ? 'yes' : 'no'}
        onChange={(answer) => change({ injuries: answer === 'unanswered' ? null : answer === 'yes' })}
      />
      <WhenAndWhere draft={draft} />
      <TextField
        multiline
        label="What happened"
        hint="Only the facts: where each vehicle was, and what you saw."
        maxLength={ACCIDENT_LIMITS.description}
        counter={
          nearLimit ? `${formatCount(description.length)}/${formatCount(ACCIDENT_LIMITS.description)}` : undefined
        }
        value={description}
        onChangeText={(text) => change({ description: text })}
      />
      <SectionHeading title="The other driver" />
      <OwnDetailsSheet vehicle={vehicle} />
      <LineFields layout={PARTY} value={otherParty} onChange={(party) => change({ otherParty: party })} />
      <SectionHeading title="If you have time" detail="Insurers often ask for these too." />
      <FoldingSection icon={Contact} title="More about the other driver" detail="Phone, policy number and vehicle">
        <LineFields layout={MORE_OF_PARTY} value={otherParty} onChange={(party) => change({ otherParty: party })} />
      </FoldingSection>
      <FoldingSection
        icon={CarFront}
        title="Others involved"
        detail="More drivers or pedestrians"
        value={String(furtherParties.length || '')}
      >
        <PeopleFields
          noun="person"
          layout={{ ...PARTY, ...MORE_OF_PARTY }}
          blank={partySchema.parse({})}
          value={furtherParties}
          onChange={(parties) => change({ furtherParties: parties })}
        />
      </FoldingSection>
      <FoldingSection icon={Eye} title="Witnesses" detail="Anyone who saw it" value={String(witnesses.length || '')}>
        <PeopleFields
          noun="witness"
          layout={WITNESS}
          blank={witnessSchema.parse({})}
          value={witnesses}
          onChange={(people) => change({ witnesses: people })}
        />
      </FoldingSection>
      <FoldingSection icon={Shield} title="Police" detail="Officer, badge and report number">
        <LineFields layout={POLICE} value={report.police} onChange={(police) => change({ police })} />
      </FoldingSection>
      <FoldingSection icon={CloudRain} title="Weather and road" detail="Conditions at the time">
        <LineFields layout={CONDITIONS} value={report.conditions} onChange={(conditions) => change({ conditions })} />
      </FoldingSection>
    </>
  );
}
