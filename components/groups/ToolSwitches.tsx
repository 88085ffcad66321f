import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { TOOL_REGISTRY } from '@/constants/tools';
import { type Tool, TOOLS } from '@/shared/groups';

interface Props {
  tools: readonly Tool[];
  hint: string;
  renderSwitch(
    tool: Tool,
    row: { label: string; hint: string; icon: IconName; value: boolean },
  ): ReactNode;
}

export function ToolSwitches({ tools, hint, renderSwitch }: Props): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  return (
    <Field label={t('form.tools')}>
      <Text variant="meta" color="muted">
        {hint}
      </Text>
      <Card>
        {TOOLS.map((tool) => (
          <Fragment key={tool}>
            {renderSwitch(tool, {
              label: t(`common:tools.${tool}`),
              hint: t(`toolHints.${tool}`),
              icon: TOOL_REGISTRY[tool].icon,
              value: tools.includes(tool),
            })}
          </Fragment>
        ))}
      </Card>
    </Field>
  );
}
