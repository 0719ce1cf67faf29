import {foldForSearch} from './text';

// Codes and titles: International Classification of Diseases, Eleventh Revision (ICD-11), World
// Health Organization, https://icd.who.int/browse11, licence CC BY-ND 3.0 IGO.
// The choice of conditions and their everyday names are Rallykin's own. Common ones come first.
const rows: [code: string, title: string, everydayNames?: string][] = [
  ['8B11', 'Cerebral ischaemic stroke', 'stroke, CVA, brain clot, infarct'],
  ['8B00', 'Intracerebral haemorrhage', 'haemorrhagic stroke, brain bleed, ICH'],
  ['8B20', 'Stroke not known if ischaemic or haemorrhagic', 'CVA'],
  ['8B25', 'Late effects of cerebrovascular disease', 'old stroke, after a stroke'],
  ['8B10', 'Transient ischaemic attack', 'TIA, mini stroke'],
  ['8B01', 'Subarachnoid haemorrhage', 'SAH, brain bleed, burst aneurysm'],
  ['8B02', 'Nontraumatic subdural haemorrhage', 'subdural haematoma'],
  ['8A00.0', 'Parkinson disease', 'Parkinson’s disease, PD'],
  ['8A00.1', 'Atypical parkinsonism', 'Parkinson’s plus'],
  ['8A00.10', 'Progressive supranuclear palsy', 'PSP'],
  ['8A00.2', 'Secondary parkinsonism'],
  ['8D87.0', 'Multiple system atrophy', 'MSA'],
  ['8A40', 'Multiple sclerosis', 'MS'],
  ['8A40.0', 'Relapsing-remitting multiple sclerosis', 'MS, RRMS'],
  ['8A40.1', 'Primary progressive multiple sclerosis', 'MS, PPMS'],
  ['8A40.2', 'Secondary progressive multiple sclerosis', 'MS, SPMS'],
  ['8A42', 'Acute disseminated encephalomyelitis', 'ADEM'],
  ['8A43', 'Neuromyelitis optica', 'NMO, NMOSD, Devic’s disease'],
  ['8A44', 'Leukodystrophies', 'leukodystrophy'],
  ['8B60', 'Motor neuron disease', 'MND, motor neurone disease'],
  ['8B60.0', 'Amyotrophic lateral sclerosis', 'ALS, MND, Lou Gehrig’s disease'],
  ['8B60.1', 'Progressive bulbar palsy', 'PBP, MND'],
  ['8B60.3', 'Progressive muscular atrophy', 'PMA, MND'],
  ['8B60.4', 'Primary lateral sclerosis', 'PLS, MND'],
  ['8B61', 'Spinal muscular atrophy', 'SMA'],
  ['8B62', 'Post polio progressive muscular atrophy', 'post-polio syndrome'],
  ['NA07', 'Intracranial injury', 'brain injury, traumatic brain injury, head injury, TBI, ABI'],
  ['NA07.0', 'Concussion', 'mild brain injury, mild TBI'],
  ['NA07.1', 'Traumatic intracerebral haemorrhage'],
  ['NA07.3', 'Diffuse brain injury', 'diffuse axonal injury, DAI'],
  ['NA07.4', 'Focal brain injury', 'brain contusion'],
  ['NA07.5', 'Traumatic epidural haemorrhage', 'extradural haematoma'],
  ['NA07.6', 'Traumatic subdural haemorrhage', 'subdural haematoma'],
  ['NA07.7', 'Traumatic subarachnoid haemorrhage'],
  ['8B24', 'Hypoxic-ischaemic encephalopathy', 'hypoxic brain injury, HIE, ABI'],
  ['8E44', 'Post anoxic brain damage', 'anoxic brain injury'],
  ['8E20', 'Persistent vegetative state', 'PVS, PDOC, disorder of consciousness'],
  ['8E22', 'Minimally conscious state', 'MCS, PDOC, disorder of consciousness'],
  ['8E45', 'Locked-in syndrome'],
  ['NA31', 'Certain specified injuries of cervical spinal cord', 'spinal cord injury, SCI, neck'],
  ['NA91', 'Certain specified injuries of thoracic spinal cord', 'spinal cord injury, SCI'],
  ['NB62', 'Certain specified injuries of lumbar spinal cord', 'spinal cord injury, SCI'],
  ['8B40', 'Cauda equina syndrome', 'CES'],
  ['8B41', 'Myelitis', 'transverse myelitis'],
  ['8B42', 'Myelopathy', 'spinal cord compression'],
  ['8B43', 'Non-compressive vascular myelopathies', 'spinal stroke'],
  ['8B44', 'Degenerative myelopathic disorders', 'hereditary spastic paraplegia, HSP'],
  ['8D66', 'Syringomyelia or syringobulbia', 'syrinx'],
  ['LA02', 'Spina bifida'],
  ['8D20', 'Spastic cerebral palsy', 'CP'],
  ['8D21', 'Dyskinetic cerebral palsy', 'CP, athetoid'],
  ['8D22', 'Ataxic cerebral palsy', 'CP'],
  ['8D64', 'Hydrocephalus', 'water on the brain, NPH'],
  ['2A00', 'Primary neoplasms of brain', 'brain tumour, brain tumor, glioma, glioblastoma'],
  ['2A01', 'Primary neoplasms of meninges', 'meningioma, brain tumour'],
  ['1C80', 'Viral encephalitis, not elsewhere classified', 'brain infection'],
  ['8E48', 'Encephalitis, not elsewhere classified', 'brain inflammation'],
  ['1D01', 'Infectious meningitis, not elsewhere classified'],
  ['1D03', 'Infectious abscess of the central nervous system', 'brain abscess'],
  ['8D44', 'Alcohol-related neurological disorders', 'alcohol-related brain damage, ARBD'],
  ['6B60', 'Dissociative neurological symptom disorder', 'FND, functional neurological disorder'],
  ['8E49', 'Postviral fatigue syndrome', 'ME, CFS, chronic fatigue'],
  ['8A01.10', 'Huntington disease', 'Huntington’s disease, HD'],
  ['8A02', 'Dystonic disorders', 'dystonia'],
  ['8A03', 'Ataxic disorders', 'cerebellar ataxia'],
  ['8A03.1', 'Hereditary ataxia', 'spinocerebellar ataxia, SCA'],
  ['8A03.10', 'Friedreich ataxia', 'Friedreich’s ataxia'],
  ['8A04.1', 'Essential tremor or related tremors', 'shaking'],
  ['8A06', 'Myoclonic disorders', 'myoclonus'],
  ['8A20', 'Alzheimer disease', 'Alzheimer’s disease'],
  ['6D80', 'Dementia due to Alzheimer disease', 'Alzheimer’s dementia'],
  ['6D81', 'Dementia due to cerebrovascular disease', 'vascular dementia'],
  ['6D82', 'Dementia due to Lewy body disease', 'DLB, Lewy bodies'],
  ['6D83', 'Frontotemporal dementia', 'FTD'],
  ['6D71', 'Mild neurocognitive disorder', 'MCI, mild cognitive impairment'],
  ['8C01.0', 'Acute inflammatory demyelinating polyneuropathy', 'Guillain-Barré syndrome, GBS'],
  ['8C01.3', 'Chronic inflammatory demyelinating polyneuropathy', 'CIDP'],
  ['8C00', 'Idiopathic progressive neuropathy', 'peripheral neuropathy'],
  ['8C20', 'Hereditary motor and sensory neuropathy', 'Charcot-Marie-Tooth disease, CMT, HMSN'],
  ['8B88.0', 'Bell palsy', 'Bell’s palsy, facial palsy'],
  ['8B91', 'Brachial plexus disorders'],
  ['8B93', 'Radiculopathy', 'trapped nerve'],
  ['8C60', 'Myasthenia gravis', 'MG'],
  ['8C62', 'Lambert-Eaton syndrome', 'LEMS'],
  ['8C70', 'Muscular dystrophy', 'MD'],
  ['8C70.0', 'Becker muscular dystrophy', 'BMD'],
  ['8C70.1', 'Duchenne muscular dystrophy', 'DMD'],
  ['8C70.3', 'Facioscapulohumeral muscular dystrophy', 'FSHD'],
  ['8C70.4', 'Limb-girdle muscular dystrophy', 'LGMD'],
  ['8C71.0', 'Myotonic dystrophy'],
  ['8C73', 'Mitochondrial myopathies', 'mitochondrial myopathy'],
  ['MA80.0', 'Aphasia', 'word finding, language loss'],
  ['MA80.2', 'Dysarthria', 'slurred speech'],
  ['MD93', 'Dysphagia', 'swallowing difficulty'],
  ['MB4A', 'Apraxia'],
  ['MB53', 'Hemiplegia', 'hemiparesis, one-sided weakness'],
  ['MB56', 'Paraplegia'],
  ['MB50', 'Tetraplegia', 'quadriplegia'],
];

export const CONDITIONS = rows.map(([code, title, everydayNames = '']) => ({
  code,
  title,
  everydayNames,
}));

// "ae" as "e", so that American spellings find British titles.
const fold = (text: string) => foldForSearch(text).replace(/ae/g, 'e');

let index: {names: string[]; words: string[]}[] | undefined;

/** Those with an exact name first, then those in which every typed word starts a word. */
export function searchConditions(typed: string) {
  index ??= CONDITIONS.map(({code, title, everydayNames}) => {
    const names = [code, title, ...everydayNames.split(', ')].map(fold);
    return {names, words: names.join(' ').split(' ')};
  });
  const search = fold(typed.slice(0, 200));
  if (search.length < 2) {
    return [];
  }
  const exact = CONDITIONS.filter((_, row) => index![row]!.names.includes(search));
  const partial = CONDITIONS.filter((_, row) =>
    search.split(' ').every(start => index![row]!.words.some(word => word.startsWith(start))),
  );
  return [...new Set([...exact, ...partial])];
}
