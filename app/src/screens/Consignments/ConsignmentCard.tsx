import { useNavigation } from "@react-navigation/native";
import { consignmentNumber } from "@textbook-tracker/domain";
import type { ReactElement } from "react";
import { ConsignmentFacts, type Facts } from "../../components/ConsignmentFacts";
import { statusLabel } from "../../components/StatusTag";
import { Card, Text } from "../../components/UI";
import { strings } from "../../constants/strings";

const words = strings.tracking;

export function ConsignmentCard({ consignment }: { consignment: Facts }): ReactElement {
  const navigation = useNavigation();
  const { id, from, to } = consignment;
  const number = consignmentNumber(id);
  return (
    <Card
      label={[number, statusLabel(consignment), words.from(from.name), words.to(to.name)].join(
        ", ",
      )}
      onPress={() => navigation.navigate("ConsignmentDetail", { shipmentId: id })}
    >
      <Text variant="cardTitle">{number}</Text>
      <ConsignmentFacts consignment={consignment} />
    </Card>
  );
}
