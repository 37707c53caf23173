import type { ReactElement } from 'react';

import { Card, CardSection } from './card';
import { Headline } from './headline';
import { Grid } from './layout';

/** Labelled figures side by side. A figure without a value is left out. */
export function Statistics({
  figures,
}: {
  figures: readonly { label: string; value: string | undefined }[];
}): ReactElement | null {
  if (figures.every(({ value }) => value === undefined)) return null;
  return (
    <Card>
      <CardSection>
        <Grid basis={95}>
          {figures.map(
            ({ label, value }) =>
              value !== undefined && <Headline key={label} variant="strong" value={value} detail={label} />,
          )}
        </Grid>
      </CardSection>
    </Card>
  );
}
