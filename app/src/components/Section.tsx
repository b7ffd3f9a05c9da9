import { createContext, type ReactNode } from 'react';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';

/** True in a part of a screen, whose failure must leave room for the other parts. */
export const IsInSectionContext = createContext(false);

interface SectionTitleProps {
  title: string;
  /** Shown at the end of the title's row. */
  action?: ReactNode;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  return (
    <Row justify="space-between">
      <Text role="heading" aria-level={2} variant="overline" color="secondary">
        {title}
      </Text>
      {action}
    </Row>
  );
}

export function Section({
  children,
  ...props
}: SectionTitleProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <SectionTitle {...props} />
      <IsInSectionContext value>{children}</IsInSectionContext>
    </Column>
  );
}
