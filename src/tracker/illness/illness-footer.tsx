import Pill from 'lucide-react-native/icons/pill';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { memo, type ReactElement } from 'react';

import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

import { createLogDoseAction, createLogTemperatureAction } from './illness-actions';

/** The buttons that log a dose and a temperature, for a screen's footer. */
export const IllnessFooter = memo(function IllnessFooter({ profileId }: { profileId: string }): ReactElement {
  return (
    <Row isWrapping>
      <Button isStretched icon={Pill} {...createLogDoseAction(profileId)} />
      <Button isStretched icon={Thermometer} variant="primary" {...createLogTemperatureAction(profileId)} />
    </Row>
  );
});
