import type { ReactElement } from "react";
import { ListCard, ListRow, Sheet, type IconName } from "../ui";

const HELP_TOPICS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: "phone-portrait-outline",
    title: "Lay the phone on the rock",
    text: "Screen down, or in a flat case: a camera bump tilts it. Either face and any rotation give the same plane, overhangs too. For a line, lay a long edge along it.",
  },
  {
    icon: "lock-closed-outline",
    title: "Wait for the vibration",
    text: "It locks after 1.5 seconds within 1°, and keeps the reading while you lift the phone. If it also locks in your hand, you choose which one to save.",
  },
  {
    icon: "checkmark-done-outline",
    title: "Compare with a hand compass every day",
    text: "Steady does not mean accurate. Pendage warns when the field is unlike the Earth’s here, but it cannot see every disturbance.",
  },
  {
    icon: "magnet-outline",
    title: "Keep metal away",
    text: "Hammers, fences, magnetic cases and magnetite all turn the compass. To calibrate it, wave the phone in a figure of eight.",
  },
  {
    icon: "compass-outline",
    title: "Readings use true north",
    text: "N is true north and the dotted needle is magnetic north. Strike follows the right-hand rule, and rake runs from 0 to 180° from that strike.",
  },
];

export function CompassHelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Taking a reading" onClose={onClose}>
      <ListCard>
        {HELP_TOPICS.map(({ icon, title, text }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={text} />
        ))}
      </ListCard>
    </Sheet>
  );
}
