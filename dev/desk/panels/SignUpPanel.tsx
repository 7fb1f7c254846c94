import { useState } from 'react';
import {
  generateCardNumber,
  generateIdNumber,
  generatePhone,
  generatePlate,
  toNationalNumber,
} from '../../scenario/identifiers';
import { CopyButton } from '../CopyButton';
import { Panel } from '../Panel';

/** The values outlast a reload, because the reviewer must type the same ID number. */
const STORAGE_KEY = 'signUpValues';

type SignUpValues = [label: string, value: string][];

function generateValues(): SignUpValues {
  const values: SignUpValues = [
    ['Shipper phone', toNationalNumber(generatePhone())],
    ['Shipper ID', generateIdNumber()],
    ['Driver phone', toNationalNumber(generatePhone())],
    ['Driver ID', generateIdNumber()],
    ['Plate', generatePlate()],
    ['Bank card', generateCardNumber()],
  ];
  localStorage.setItem(STORAGE_KEY, JSON.stringify(values));
  return values;
}

function restoreValues(): SignUpValues {
  const json = localStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as SignUpValues) : generateValues();
}

export function SignUpPanel() {
  const [values, setValues] = useState(restoreValues);
  return (
    <Panel
      title="Made-up sign-up values"
      accessory={<button onClick={() => setValues(generateValues())}>New</button>}
    >
      <dl>
        {values.map(([label, value]) => (
          <div key={label} className="row">
            <dt className="grow secondary">{label}</dt>
            <dd>
              <CopyButton value={value} />
            </dd>
          </div>
        ))}
      </dl>
      <p className="secondary">
        The camera takes a{' '}
        <a href="sample-photo.jpg" download>
          SAMPLE photo
        </a>
        . To approve, paste the same ID number in the console.
      </p>
    </Panel>
  );
}
