import { ProGate } from '@/components/pro/ProGate';
import { ReportPage } from '@/components/report/ReportPage';
import { withPet } from '@/components/shell/withPet';
import { useTierName } from '@/hooks/useTier';

export const ReportScreen = withPet(function Report({ file }) {
  // There is no form to lose here, so the gate closes again when Pro ends.
  return (
    <ProGate key={useTierName()} perk="reports">
      <ReportPage file={file} />
    </ProGate>
  );
});
