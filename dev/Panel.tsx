import dayjs from 'dayjs';
import {useStore} from 'zustand';
import {loadSample, phone, reset, services} from './previewServices';
import {STORE_ANSWERS, type PhoneState} from './standIns/phone';

const thenReload = (work: () => Promise<void>) => async () => {
  await work();
  location.reload();
};

function Tick({
  name,
  label,
}: {
  name: 'ownsPlus' | 'allowsNotifications' | 'handOffsFail';
  label: string;
}) {
  const checked = useStore(phone, state => state[name]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={checked}
        onChange={() => phone.setState({[name]: !checked})}
      />
    </label>
  );
}

function Log({title, lines}: {title: string; lines: string[]}) {
  return (
    <>
      <h3>{title}</h3>
      {lines.length === 0 && <p>None</p>}
      <ul aria-label={title}>
        {lines.map((line, i) => (
          <li key={i}>{line}</li>
        ))}
      </ul>
    </>
  );
}

/** Plays the phone's part beside the preview. */
export function Panel() {
  const {shiftDays, storeAnswer, paymentPending, reminders, handOffs} =
    useStore(phone);
  const shift = (days: number) => () =>
    phone.setState({shiftDays: shiftDays + days});

  return (
    <aside className="panel" aria-label="Preview controls">
      <h2>Preview</h2>
      <div>
        <button onClick={thenReload(loadSample)}>Load sample data</button>
        <button onClick={thenReload(reset)}>Reset</button>
      </div>

      <h3>Date: {dayjs(services.clock.now()).format('YYYY-MM-DD')}</h3>
      <div>
        <button onClick={shift(-1)}>−1 day</button>
        <button onClick={shift(1)}>+1 day</button>
        <button onClick={shift(7)}>+7</button>
        <button onClick={shift(-shiftDays)}>Now</button>
      </div>

      <h3>The phone answers</h3>
      <label>
        Store
        <select
          value={storeAnswer}
          onChange={({target}) =>
            phone.setState({
              storeAnswer: target.value as PhoneState['storeAnswer'],
            })
          }>
          {STORE_ANSWERS.map(answer => (
            <option key={answer}>{answer}</option>
          ))}
        </select>
      </label>
      {paymentPending && (
        <button
          onClick={() =>
            phone.setState({paymentPending: false, ownsPlus: true})
          }>
          Approve the payment
        </button>
      )}
      <Tick name="ownsPlus" label="Bought on another install" />
      <Tick name="allowsNotifications" label="Permission is granted" />
      <Tick name="handOffsFail" label="Calls, links and sharing fail" />

      <Log
        title="Hand-offs"
        lines={handOffs
          .slice(-5)
          .map(({kind, text}) => `${kind} ${text.slice(0, 60)}`)}
      />
      <Log
        title="Scheduled reminders"
        lines={reminders.map(
          ({at, title}) => `${dayjs(at).format('D MMM HH:mm')}: ${title}`,
        )}
      />
    </aside>
  );
}
