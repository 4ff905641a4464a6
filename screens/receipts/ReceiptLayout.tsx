import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionFooter } from '../../components/ActionFooter';
import { ScreenContainer } from '../../components/ScreenContainer';
import { TitleBar } from '../../components/TitleBar';

interface ReceiptLayoutProps {
  title?: string;
  titleAction?: ReactNode;
  footer?: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame that the receipt screens share in every state. */
export function ReceiptLayout({
  title = 'Review receipt',
  titleAction,
  footer,
  isScrollable,
  children,
}: ReceiptLayoutProps) {
  const navigation = useNavigation();
  return (
    <ScreenContainer
      isScrollable={isScrollable}
      header={
        <TitleBar title={title} onBack={navigation.goBack}>
          {titleAction}
        </TitleBar>
      }
      footer={footer && <ActionFooter>{footer}</ActionFooter>}
    >
      {children}
    </ScreenContainer>
  );
}
