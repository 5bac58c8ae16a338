import React, { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import { AboutYouStep } from './AboutYouStep';
import { AlertsStep } from './AlertsStep';
import { DisclaimerStep } from './DisclaimerStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = [WelcomeStep, DisclaimerStep, AboutYouStep, AlertsStep];

export function OnboardingScreen(): React.JSX.Element {
  const [index, setIndex] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || index === 0) {
        return undefined;
      }
      return BackHandler.addEventListener('hardwareBackPress', () => {
        setIndex(index - 1);
        return true;
      }).remove;
    }, [index]),
  );

  const Step = STEPS[index];
  return (
    <Step
      onNext={() => setIndex(index + 1)}
      onBack={() => setIndex(index - 1)}
    />
  );
}
