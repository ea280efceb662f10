import type { Place } from "@/lib/api/generated/types.gen";

const PLACES: Omit<Place, "id" | "dataSource">[] = [
  { name: "Jardim da Estrela", type: "garden", lat: 38.7147, lng: -9.1593 },
  { name: "Jardim do Príncipe Real", type: "garden", lat: 38.7162, lng: -9.1487 },
  { name: "Miradouro de Santa Catarina", type: "viewpoint", lat: 38.7095, lng: -9.1476 },
  { name: "Miradouro de Santa Luzia", type: "viewpoint", lat: 38.7117, lng: -9.1302 },
  { name: "Parque Eduardo VII", type: "park", lat: 38.7283, lng: -9.1527 },
  { name: "Tapada das Necessidades", type: "park", lat: 38.7094, lng: -9.1696 },
];

/** Model-compiled places near the demo account's spots, with approximate coordinates. */
export const LISBON_PLACES: Place[] = PLACES.map((place, index) => ({
  ...place,
  id: `p_${index + 1}`,
  dataSource: "seed",
}));
