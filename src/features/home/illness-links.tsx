import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactElement } from 'react';

import { illnessMessages } from '@/i18n/messages/illness';
import { createReportAction } from '@/tracker/illness/illness-actions';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { navigateForProfile } from '@/ui/navigation';

export const IllnessLinks = memo(function IllnessLinks({ profileId }: { profileId: string }): ReactElement {
  return (
    <Card>
      <ListRow
        icon={ChartLine}
        label={illnessMessages.timeline}
        detail={illnessMessages.timelineDetail}
        onPress={() => navigateForProfile('/timeline', profileId)}
      />
      <ListRow
        isRuled
        icon={ClipboardList}
        label={illnessMessages.episodes}
        detail={illnessMessages.episodesDetail}
        onPress={() => navigateForProfile('/episodes', profileId)}
      />
      <ListRow
        isRuled
        icon={FileText}
        detail={illnessMessages.reportDetail}
        {...createReportAction(profileId)}
      />
    </Card>
  );
});
