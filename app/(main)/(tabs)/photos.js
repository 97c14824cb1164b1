import { useState } from 'react';
import { ProgressPhotosPage } from '../../../components/progress/ProgressPhotosPage';
import { ReasonCardsPage } from '../../../components/reasons/ReasonCardsPage';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { TabHeader } from '../../../components/ui/TabHeader';

const PAGE_OPTIONS = [
  { value: 'reasons', label: 'Reason cards' },
  { value: 'progress', label: 'Before/After' },
];

export default function PhotosRoute() {
  const [page, setPage] = useState('reasons');
  const header = (
    <>
      <TabHeader title="Photos" subtitle="Kept on this phone, and nowhere else." />
      <SegmentedControl label="Photos" options={PAGE_OPTIONS} value={page} onChange={setPage} />
    </>
  );
  return (
    <Screen isTab>
      {page === 'reasons' ? (
        <ReasonCardsPage header={header} />
      ) : (
        <ProgressPhotosPage header={header} />
      )}
    </Screen>
  );
}
