import { Redirect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services';
import { ThemeScope } from '../../theme/ThemeScope';
import { useStaff } from '../sharing/useStaff';
import { LiveCamera } from './LiveCamera';
import { WithoutCamera } from './WithoutCamera';
import { useCameraAccess } from './useCameraAccess';

export function CaptureScreen(): ReactNode {
  const focused = useIsFocused();
  if (!useServices().canCapture) return <Redirect href="/queue" />;
  return (
    <ThemeScope scheme="dark">
      {focused && <StatusBar style="light" />}
      <CameraIfAllowed />
      <FetchForReview />
    </ThemeScope>
  );
}

/** While the user frames the card, so that the staff list does not compete with the photo's upload. */
function FetchForReview(): null {
  useStaff();
  return null;
}

function CameraIfAllowed(): ReactNode {
  const { access, ask, markBroken } = useCameraAccess();
  return access === 'granted' ? (
    <LiveCamera onBroken={markBroken} />
  ) : (
    <WithoutCamera access={access} onAsk={ask} />
  );
}
