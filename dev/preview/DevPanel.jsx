import "./devPanel.css";

import { format } from "date-fns/format";
import { useState, useSyncExternalStore } from "react";

import { SAMPLE_FACTORIES } from "../samples";
import { PANEL_OPTIONS } from "./panelOptions";
import SharePanel from "./SharePanel";

function useStore(store) {
  return useSyncExternalStore(store.subscribe, store.get);
}

function OptionRow({ option, store, onChange }) {
  const { label, key, values, needsReload } = option;
  const value = useStore(store)[key];

  function selectValue(event) {
    store.update({ [key]: values[event.target.selectedIndex] });
    if (needsReload) location.reload();
    else onChange();
  }

  return (
    <label>
      {label}
      <select value={String(value)} onChange={selectValue}>
        {values.map(String).map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

function RecordList({ title, records, renderRecord }) {
  return (
    <section>
      <h2>
        {title} ({records.length})
      </h2>
      <ul>
        {records.map((record, index) => (
          <li key={index}>{renderRecord(record)}</li>
        ))}
      </ul>
    </section>
  );
}

function formatNotification({ fireAt, title, body }) {
  return `${format(fireAt, "yyyy-MM-dd HH:mm")} ${title}\n${body}`;
}

function formatEntry({ date, startTime, title, calendarId }) {
  return `${date} ${startTime ?? "all day"} ${title} [${calendarId}]`;
}

function PanelContent({ controls, stores, onClose }) {
  const { notifier, calendar, incomingShares } = controls.services;
  const { pending, delivered } = useStore(stores.notifier);
  const { entries } = useStore(stores.calendar);
  const { sharedTexts, openedUrls } = useStore(stores.system);

  function tapReminder(id) {
    onClose();
    notifier.tap(id);
  }

  return (
    <aside className="dev-panel" lang="en" aria-label="Preview controls">
      {PANEL_OPTIONS.map((option) => (
        <OptionRow
          key={option.label}
          option={option}
          store={stores[option.storeName]}
          onChange={controls.simulateForeground}
        />
      ))}
      <h2>Replace all data with a sample</h2>
      {Object.keys(SAMPLE_FACTORIES).map((name) => (
        <a key={name} href={`/?sample=${name}`}>
          {name}
        </a>
      ))}
      <h2>Share into the app</h2>
      <SharePanel incomingShares={incomingShares} />
      <RecordList
        title="Pending reminders"
        records={pending.toSorted((first, second) => first.fireAt - second.fireAt)}
        renderRecord={(reminder) => (
          <>
            {formatNotification(reminder)}
            <button onClick={() => tapReminder(reminder.id)}>Tap</button>
          </>
        )}
      />
      <RecordList title="Delivered" records={delivered} renderRecord={formatNotification} />
      <RecordList
        title="Calendar entries"
        records={entries}
        renderRecord={(entry) => (
          <>
            {formatEntry(entry)}
            <button onClick={() => calendar.deleteEntry(entry.id)}>Delete</button>
          </>
        )}
      />
      <RecordList title="Shared text" records={sharedTexts} renderRecord={String} />
      <RecordList title="Opened links" records={openedUrls} renderRecord={String} />
    </aside>
  );
}

export default function DevPanel({ controls, stores }) {
  const [isOpen, setIsOpen] = useState(false);
  if (useStore(stores.preview).isPanelHidden) return null;

  return (
    <>
      <button className="dev-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        {isOpen ? "CLOSE" : "DEV"}
      </button>
      {isOpen && (
        <PanelContent controls={controls} stores={stores} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
