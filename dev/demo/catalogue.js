import { idOf } from './ids.js';

// All of it is fictional. The doctors are named after birds, the streets after herbs, and no
// telephone number here can be dialled.

export const ZONE = 'Europe/Warsaw';

const DISTRICTS = {
  Warszawa: ['Mokotów', 'Wola', 'Praga', 'Ursynów'],
  Kraków: ['Kazimierz', 'Podgórze'],
  Łódź: ['Bałuty', 'Widzew'],
  Wrocław: ['Krzyki', 'Nadodrze'],
  Gdańsk: ['Oliwa', 'Wrzeszcz'],
};

const STREETS = ['Arnikowa', 'Szałwiowa', 'Rumiankowa', 'Melisowa'];

// specialty, its doctors' title, minutes, price in person, price by telephone
const SPECIALTIES = {
  internal: ['Internal medicine', 'Internist', 20, 180, 120],
  children: ['Paediatrics', 'Paediatrician', 20, 190, 130],
  skin: ['Dermatology', 'Dermatologist', 20, 220, 150],
  heart: ['Cardiology', 'Cardiologist', 30, 250],
  glands: ['Endocrinology', 'Endocrinologist', 30, 260, 170],
  women: ['Gynaecology', 'Gynaecologist', 30, 240],
  bones: ['Orthopaedics', 'Orthopaedist', 30, 240],
  eyes: ['Ophthalmology', 'Ophthalmologist', 30, 210],
  thyroid: ['Thyroid ultrasound', 'Radiologist', 30, 190],
  abdomen: ['Abdominal ultrasound', 'Radiologist', 30, 210],
  // No doctor offers it, so it shows what "nothing free" looks like.
  allergy: ['Allergology', 'Allergist', 30, 230],
};

const STAFF = {
  Warszawa: {
    internal: ['Dr Ewa Sikora', 'Dr Adam Drozd', 'Dr Olga Czajka'],
    children: ['Dr Zofia Zięba'],
    skin: ['Dr Joanna Wrona', 'Prof. Tomasz Kruk'],
    heart: ['Dr Piotr Żuraw', 'Prof. Irena Mewa'],
    glands: ['Dr Hanna Sójka'],
    women: ['Dr Maria Pliszka'],
    bones: ['Dr Jan Dzięcioł'],
    eyes: ['Dr Karol Sokół'],
    'thyroid abdomen': ['Dr Marta Sowa', 'Dr Leon Puchacz'],
  },
  Kraków: {
    internal: ['Dr Beata Kawka', 'Dr Igor Szpak'],
    children: ['Dr Alina Makolągwa'],
    skin: ['Dr Filip Gil'],
    heart: ['Dr Teresa Czapla'],
    glands: ['Prof. Witold Orzeł'],
    women: ['Dr Lena Jaskółka'],
    'thyroid abdomen': ['Dr Oskar Kos'],
  },
  Łódź: {
    internal: ['Dr Róża Wilga', 'Dr Emil Wróbel'],
    children: ['Dr Ida Kukułka'],
    heart: ['Dr Marek Bocian'],
    bones: ['Dr Nina Pustułka'],
    'thyroid abdomen': ['Dr Artur Dudek'],
  },
  Wrocław: {
    internal: ['Dr Klara Rybitwa'],
    skin: ['Dr Borys Szczygieł'],
    heart: ['Dr Alicja Kania'],
    women: ['Dr Sara Turkawka'],
    eyes: ['Dr Hubert Jastrząb'],
    'thyroid abdomen': ['Dr Julia Sroka'],
  },
  Gdańsk: {
    internal: ['Dr Kamil Kormoran'],
    children: ['Dr Pola Łyska'],
    skin: ['Dr Daria Cyranka'],
    glands: ['Dr Stefan Perkoz'],
    bones: ['Dr Wanda Alka'],
    'thyroid abdomen': ['Dr Bruno Łabędź'],
  },
};

export const cities = Object.keys(DISTRICTS).map((name) => ({ id: idOf(name), name }));

export const facilities = Object.entries(DISTRICTS).flatMap(([city, districts], cityIndex) =>
  districts.map((district, index) => ({
    id: idOf(district),
    cityId: idOf(city),
    name: `${district} Centre`,
    timezone: ZONE,
    address: `${STREETS[index]} ${8 + 12 * index + cityIndex}`,
    phone: `+48 22 000 0${cityIndex} 0${index}`,
  })),
);

function typesOf(key) {
  const [specialty, , durationMin, ...prices] = SPECIALTIES[key];
  return prices.map((price, index) => {
    const mode = ['in_person', 'telephone'][index];
    const cityIds = key === 'allergy' ? cities.map(({ id }) => id) : [];
    return {
      id: idOf(key, mode),
      specialty,
      mode,
      durationMin,
      priceMinor: price * 100,
      currency: 'PLN',
      cityIds,
    };
  });
}

export const types = Object.keys(SPECIALTIES).flatMap(typesOf);

/** Each doctor, with where they work and the types under which they offer every hour. */
export const rotas = Object.entries(STAFF).flatMap(([city, staff]) =>
  Object.entries(staff)
    .flatMap(([keys, names]) => names.map((name) => ({ name, keys: keys.split(' ') })))
    .map(({ name, keys }, index) => ({
      doctor: { id: idOf(name), displayName: name, specialty: SPECIALTIES[keys[0]][1] },
      facilityId: idOf(DISTRICTS[city][index % DISTRICTS[city].length]),
      types: keys.flatMap(typesOf),
    })),
);
