import {BrandBar, Card, Explanation, Point, Screen} from '../../components';

export const SettingsMissing = ({missing}: {missing: string[]}) => (
  <Screen header={<BrandBar />}>
    <Explanation
      icon="construct"
      tint="warning"
      title="Rallykin is not set up yet"
      text="This build has no Firebase settings. Tell whoever gave you the app."
    />
    <Card title="For whoever builds it">
      <Point icon="document-text" text="Fill these in, in rallykin.config.json, and build again." />
      {missing.map(name => (
        <Point key={name} icon="alert-circle" tint="warning" text={name} />
      ))}
    </Card>
  </Screen>
);
