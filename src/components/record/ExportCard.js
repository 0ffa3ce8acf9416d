import { Card, IconWell, Row, Stack, Text } from '../ui';

const ExportCard = ({ icon, title, description, children }) => (
  <Card>
    <Row>
      <IconWell icon={icon} />
      <Stack isFlexible>
        <Text role="heading" aria-level={2} variant="subheading">
          {title}
        </Text>
      </Stack>
    </Row>
    <Text isMuted>{description}</Text>
    {children}
  </Card>
);

export default ExportCard;
